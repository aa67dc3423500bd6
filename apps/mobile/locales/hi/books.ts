import type { books as english } from '../en/books';

export const books: typeof english = {
  title: 'बिक्री और बकाया',
  about: 'प्लेटफ़ॉर्म के साथ आपका हिसाब',
  balance: {
    youOwe: 'आपको प्लेटफ़ॉर्म को देना है',
    owedToYou: 'आपको प्लेटफ़ॉर्म से लेना है',
    settled: 'कुछ बकाया नहीं',
    how: 'डिलीवर हुए ऑर्डर का प्लेटफ़ॉर्म शुल्क, कूपन की छूट और भुगतान घटाकर।',
  },
  sales: 'बिक्री',
  spans: { today: 'आज', week: 'इस हफ़्ते', month: 'इस महीने' },
  orders_one: '{{count}} ऑर्डर डिलीवर हुआ',
  orders_other: '{{count}} ऑर्डर डिलीवर हुए',
  statement: {
    title: 'हिसाब',
    earlier: 'पिछला महीना',
    later: 'अगला महीना',
    fees: 'प्लेटफ़ॉर्म शुल्क',
    discounts: 'कूपन की छूट',
    due: 'महीने का देना',
    dueToYou: 'महीने का लेना',
  },
  invoices: {
    title: 'महीने के बिल',
    none: 'इस महीने कोई डिलीवरी नहीं हुई',
    parts: 'शुल्क {{fee}} · छूट {{discount}}',
  },
  payments: {
    title: 'भुगतान',
    about: 'प्लेटफ़ॉर्म से लेन-देन',
    byYou: 'आपने दिए',
    toYou: 'आपको मिले',
    reversal: 'एक भुगतान रद्द हुआ',
    reversed: 'रद्द: अब हिसाब में नहीं है',
    none: 'अभी कोई भुगतान नहीं',
    noneHint: 'प्लेटफ़ॉर्म के दर्ज करते ही भुगतान यहाँ दिखेगा।',
  },
};
