import type { round as english } from '../en/round';

export const round: typeof english = {
  toLoad_one: '{{count}} ऑर्डर के लिए लादें',
  toLoad_other: '{{count}} ऑर्डर के लिए लादें',
  startAll: 'सब शुरू करें',
  map: 'नक्शे पर मेरा फेरा',
  navigate: 'रास्ता',
  noMapsApp: 'नक्शे का कोई ऐप नहीं खुला। ऐप डालें, या पता देखकर जाएँ।',
  goNext: 'अब {{name}} के पास जाएँ',
  putOff: 'डिलीवरी नहीं हो पाई',
  stopsBeforeYou_one: 'आपसे पहले {{count}} डिलीवरी',
  stopsBeforeYou_other: 'आपसे पहले {{count}} डिलीवरी',
  stopsBefore_one: 'इससे पहले {{count}} डिलीवरी',
  stopsBefore_other: 'इससे पहले {{count}} डिलीवरी',
  receivedAndAccept: 'पैसे मिले। ऑर्डर स्वीकार करें',
  take: {
    selectAll: 'सब चुनें',
    send: 'स्वीकारें और सौंपें ({{number}})',
    cancel: 'रहने दें',
    who: 'ये ऑर्डर कौन ले जाएगा?',
    later: 'स्वीकारें, ड्राइवर बाद में चुनें',
    refused: 'ये ऑर्डर नहीं लिए जा सके',
  },
  days: {
    oneDay: 'एक दिन',
    today: 'आज',
    before: 'पिछला दिन',
    after: 'अगला दिन',
    noMatch: 'ऐसा कोई ऑर्डर नहीं',
  },
};
