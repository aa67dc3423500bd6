import { nameKey } from './name-key';

// Model-written. One spelling of each is enough, since they are compared by key.
const NAMES_WITH_A_MEANING = `
  आशा पूजा किरण कमल दीपक दीप सूरज गीता ममता शांति प्रेम आनंद विजय प्रकाश सागर गंगा यमुना अमन कृपा वर्षा
  बरखा बादल आकाश पवन नीर सावन बसंत संध्या उषा प्रभात निशा रात्रि चाँद तारा ज्योति रोशन रोशनी छाया माया
  माला रेखा सीमा दिशा दया खुशी मुस्कान सपना भावना कल्पना प्रेरणा श्रद्धा आस्था प्रार्थना आरती साधना
  कविता रचना प्रीति स्नेह संतोष धीरज विश्वास विकास विवेक विनय विशाल नवीन सरल सहज निर्मल शीतल कोमल सुंदर
  उत्तम अमर राजा रानी मोती सोना हीरा चंदन तुलसी गुलाब पायल काजल नीलम मंगल सुरक्षा रक्षा प्रगति उदय
  आदर्श संदेश समीर सलाम इनाम कमाल आज़ाद शुभ सत्य नीति प्रिय प्रिया अनुभव आयुष प्रमाण लक्ष्य सुविधा
  sunny happy lucky honey pinky sweety bunty rose lily daisy ruby grace hope mark bill will prince
  baby guru`;
const WORDS_OF_THE_TRADE = `
  water order orders licence license address report supplier driver customer owner admin staff shop
  payment refund delivery delivered cash price floor gate door code bottle cans stock seal sent paid
  late open closed expired approved rejected suspended cancelled failed test user home house office
  hello thanks please madam bhai bhaiya didi uncle aunty
  पानी ऑर्डर लाइसेंस ग्राहक दुकान मालिक ड्राइवर भुगतान बोतल धन्यवाद नमस्ते`;

const keys = new Set(
  `${NAMES_WITH_A_MEANING} ${WORDS_OF_THE_TRADE}`.trim().split(/\s+/).map(nameKey),
);

/** Whether a one-word name is also a word that people write without meaning anyone. */
export function isEverydayWord(word: string): boolean {
  return keys.has(nameKey(word));
}
