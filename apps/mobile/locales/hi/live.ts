import type { live as english } from '../en/live';

export const live: typeof english = {
  map: {
    label: 'डिलीवरी का नक्शा',
    door: 'डिलीवरी का पता',
    eta: 'करीब {{minutes}} मिनट दूर',
    atShop: 'अभी सप्लायर के पास है',
    noPingYet: 'ड्राइवर की लोकेशन का इंतज़ार है',
    updated: 'लोकेशन {{ago}} मिली',
    stale: 'आखिरी लोकेशन {{ago}} मिली। सिग्नल कमज़ोर हो सकता है।',
  },
  inbox: {
    title: 'सूचनाएँ',
    unread: 'नई',
    emptyTitle: 'अभी कुछ नहीं',
    emptyMessage: 'आपके ऑर्डर की खबरें यहाँ 30 दिन रहती हैं।',
  },
  chat: {
    title: 'चैट',
    titleFor: 'चैट · ऑर्डर #{{number}}',
    emptyTitle: 'कोई संदेश नहीं',
    emptyMessage: 'यहाँ लिखी बात ग्राहक, सप्लायर और ड्राइवर तीनों को दिखती है।',
    message: 'संदेश',
    send: 'भेजें',
    sending: 'भेज रहे हैं…',
    notSent: 'नहीं गया',
    sendAgain: 'फिर भेजें',
    disconnected: 'कनेक्शन लौटने पर आप फिर लिख सकेंगे।',
    closed: 'यह चैट अब सिर्फ़ पढ़ी जा सकती है। ऑर्डर बंद होने के 24 घंटे बाद चैट बंद हो जाती है।',
    codeTitle: 'इसमें आपका डिलीवरी कोड है',
    codeMessage:
      'कोड मिलने पर पानी पहुँचने से पहले ही ऑर्डर पूरा दिखाया जा सकता है। कोड सिर्फ़ अपने दरवाज़े पर बताएँ।',
    sendAnyway: 'फिर भी भेजें',
  },
};
