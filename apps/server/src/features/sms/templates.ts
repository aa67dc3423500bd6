import { type Language, languages } from '@water/core';
import { z } from 'zod';
import { type Sms, type SmsTemplateName, smsTemplateNames } from '../../platform/sms-gateway';

/** The Hindi is model-translated. */
const builtIn: Record<SmsTemplateName, Record<Language, string>> = {
  sign_in_code: {
    en: '{code} is your Water Marketplace sign-in code. It works for 5 minutes. Do not share it.',
    hi: '{code} आपका वॉटर मार्केटप्लेस साइन-इन कोड है। किसी को न बताएं।',
  },
  deletion_code: {
    en: '{code} confirms the deletion of your Water Marketplace data. If you did not ask, ignore this.',
    hi: 'वॉटर मार्केटप्लेस से अपना डेटा मिटाने का कोड {code} है। आपने नहीं मांगा तो अनदेखा करें।',
  },
  change_phone_code: {
    en: '{code} moves a Water Marketplace account to this number. Do not share it.',
    hi: 'वॉटर मार्केटप्लेस खाता इस नंबर पर लाने का कोड {code} है। किसी को न बताएं।',
  },
  phone_changed: {
    en: 'Water Marketplace: the account on this number has moved to another. If that was not you, contact us from the privacy page.',
    hi: 'वॉटर मार्केटप्लेस: इस नंबर का खाता दूसरे नंबर पर चला गया है। यह आपने नहीं किया तो प्राइवेसी पेज से हमसे संपर्क करें।',
  },
  invited: {
    en: 'Water Marketplace: you are invited to join a team. Sign in to the app with this number within 7 days to accept or decline.',
    hi: 'वॉटर मार्केटप्लेस: आपको एक टीम से जुड़ने का न्योता है। जवाब देने के लिए 7 दिन में इस नंबर से ऐप में साइन इन करें।',
  },
  order_placed: {
    en: 'Water Marketplace: new order {order}. Open the app to accept it within 15 minutes.',
    hi: 'वॉटर मार्केटप्लेस: नया ऑर्डर {order}। 15 मिनट में ऐप में स्वीकार करें।',
  },
  payment_claimed: {
    en: 'Water Marketplace: the customer says order {order} is paid. Check your account and confirm in the app.',
    hi: 'वॉटर मार्केटप्लेस: ग्राहक ने ऑर्डर {order} का भुगतान बताया है। खाता देखकर ऐप में पुष्टि करें।',
  },
  code_locked: {
    en: 'Water Marketplace: order {order} is locked after 5 wrong delivery codes. Open the app.',
    hi: 'वॉटर मार्केटप्लेस: 5 गलत कोड के बाद ऑर्डर {order} लॉक है। ऐप खोलें।',
  },
  order_cancelled: {
    en: 'Water Marketplace: order {order} was cancelled.',
    hi: 'वॉटर मार्केटप्लेस: ऑर्डर {order} रद्द हो गया।',
  },
  order_cancelled_unpaid: {
    en: 'Water Marketplace: order {order} was cancelled because its payment was not confirmed in 10 minutes.',
    hi: 'वॉटर मार्केटप्लेस: 10 मिनट में भुगतान की पुष्टि न होने से ऑर्डर {order} रद्द हो गया।',
  },
  order_out_for_delivery: {
    en: 'Water Marketplace: order {order} is on its way. Your delivery code is in the app.',
    hi: 'वॉटर मार्केटप्लेस: ऑर्डर {order} रास्ते में है। डिलीवरी कोड ऐप में है।',
  },
  cannot_deliver: {
    en: 'Water Marketplace: the driver could not deliver order {order}. Open the app to see why.',
    hi: 'वॉटर मार्केटप्लेस: ड्राइवर ऑर्डर {order} नहीं दे पाया। वजह ऐप में देखें।',
  },
  order_rejected: {
    en: 'Water Marketplace: the supplier rejected order {order}. Open the app to choose another.',
    hi: 'वॉटर मार्केटप्लेस: सप्लायर ने ऑर्डर {order} नहीं लिया। ऐप में दूसरा सप्लायर चुनें।',
  },
  order_expired: {
    en: 'Water Marketplace: order {order} was not accepted in time and is not coming. Open the app to order again.',
    hi: 'वॉटर मार्केटप्लेस: ऑर्डर {order} समय पर स्वीकार नहीं हुआ और नहीं आएगा। ऐप में फिर ऑर्डर करें।',
  },
  order_failed: {
    en: 'Water Marketplace: order {order} will not be delivered. Open the app to see why.',
    hi: 'वॉटर मार्केटप्लेस: ऑर्डर {order} नहीं पहुँचेगा। वजह ऐप में देखें।',
  },
  orders_summary: {
    en: 'Water Marketplace: news on {count} orders, the latest being {order}. Open the app now.',
    hi: 'वॉटर मार्केटप्लेस: {count} ऑर्डरों पर नई सूचना है। ताज़ा: {order}। अभी ऐप खोलें।',
  },
  deletion_requested: {
    en: 'Water Marketplace: your data will be erased from {date}. Until then you can withdraw in the app. Receipt: {receipt}',
    hi: 'वॉटर मार्केटप्लेस: आपका डेटा {date} से मिटाया जाएगा। तब तक ऐप में अनुरोध वापस ले सकते हैं। रसीद: {receipt}',
  },
  deletion_completed: {
    en: 'Water Marketplace: your data was erased on {date}, and we no longer keep this number. Receipt: {receipt}',
    hi: 'वॉटर मार्केटप्लेस: आपका डेटा {date} को मिटा दिया गया। अब हम यह नंबर नहीं रखते। रसीद: {receipt}',
  },
};

const SLOT = /\{(\w+)\}/g;
const SLOT_LENGTH = 30;
const slotsOf = (text: string): string[] => text.match(SLOT) ?? [];

/** The operator's own wording, each with the Kannel `meta-data` that carries its DLT ids. */
export const templateOverrides = z
  .partialRecord(
    z.enum(smsTemplateNames),
    z.partialRecord(
      z.enum(languages),
      z.strictObject({ text: z.string().min(1), metaData: z.string().optional() }),
    ),
  )
  .superRefine((overrides, context) => {
    for (const name of smsTemplateNames) {
      const known = slotsOf(builtIn[name].en);
      for (const { text } of Object.values(overrides[name] ?? {})) {
        const unknown = slotsOf(text).find((slot) => !known.includes(slot));
        if (unknown) context.addIssue(`${name} has no ${unknown} to fill in`);
        if (known.includes('{code}') && !text.includes('{code}'))
          context.addIssue(`${name} must hold {code}`);
      }
    }
  });
export type TemplateOverrides = z.output<typeof templateOverrides>;

/** Each slot is registered on DLT as numeric or alphanumeric, and carriers drop a value that is neither. */
function fitToSlot(value = ''): string {
  return value.replace(/[^\p{L}\p{M}\p{N}]/gu, '').slice(0, SLOT_LENGTH);
}

export function composeSms(
  { template, language, values }: Sms,
  overrides: TemplateOverrides,
): { text: string; metaData?: string } {
  // Carriers drop unregistered wording, so registered English is better than our own Hindi.
  const wording = overrides[template]?.[language] ??
    overrides[template]?.en ?? { text: builtIn[template][language] };
  return {
    ...wording,
    text: wording.text.replace(SLOT, (_, name: string) => fitToSlot(values[name])),
  };
}
