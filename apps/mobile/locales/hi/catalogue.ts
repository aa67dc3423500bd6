import type { catalogue as english } from '../en/catalogue';

export const catalogue: typeof english = {
  add: 'प्रोडक्ट जोड़ें',
  edit: 'प्रोडक्ट बदलें',
  empty: 'अभी बेचने को कुछ नहीं',
  emptyHint: 'अपने कैन और बोतलें, कीमत और स्टॉक के साथ जोड़ें।',
  inStock: 'स्टॉक में {{number}}',
  soldOut: 'स्टॉक खत्म',
  hidden: 'ग्राहकों से छिपा है',
  kind: 'किस्म',
  kinds: {
    can20l: '20 ली. कैन',
    bottle: 'बोतल',
  },
  brand: 'ब्रांड',
  size: 'साइज़',
  sizeHint: 'जैसे 500 ml या 1 L।',
  sizeInvalid: '500 ml या 1 L जैसा साइज़ लिखें, 100 L तक।',
  price: 'एक की कीमत',
  priceHint: 'मंज़िल शुल्क और प्लेटफ़ॉर्म शुल्क चेकआउट पर जुड़ते हैं।',
  priceInvalid: '40 या 40.50 जैसी कीमत लिखें, {{most}} तक।',
  stock: 'स्टॉक',
  stockHint: 'ऑर्डर स्वीकारने पर उसका सामान इसमें से घटता है।',
  stockInvalid: '0 से 10,00,000 तक पूरी संख्या लिखें।',
  active: 'बिक्री चालू',
  activeHint: 'बिना हटाए छिपाने के लिए बंद करें।',
  saved: 'प्रोडक्ट सेव हो गया',
  moved: {
    title: 'आपके बदलते समय स्टॉक बदल गया',
    message:
      'किसी ऑर्डर या साथी ने इसे {{before}} से {{now}} कर दिया। अभी कुछ सेव नहीं हुआ, और आपका लिखा सब यहीं है।',
    adjusted: 'इसे जोड़-घटाकर {{number}} सेव करें',
    asTyped: 'मेरा लिखा {{number}} ही सेव करें',
  },
  remove: {
    button: 'प्रोडक्ट हटाएँ',
    title: '{{name}} हटाएँ?',
    message: 'पुराने ऑर्डर और बिल में यह बना रहेगा। जिन नए ऑर्डर में यह है, वे स्वीकार नहीं हो सकेंगे।',
  },
};
