const wordsOf = (text: string): string[] => text.normalize('NFKD').trim().split(/\s+/);

/** Words that say "I want water" and name nobody, in English, Hinglish and Hindi. */
export const fillerWords = new Set(
  wordsOf(`
    water waters can cans bottle bottles bottled jar jars camper campers container gallon drinking
    packaged mineral ro litre litres liter liters ltr ltrs lt l ml pack packs box case crate
    supplier suppliers supply supplies shop shops store dealer seller vendor service delivery deliver
    delivered order buy get send bring find search show need want looking like would please pls kindly
    near nearby nearest around here home house door me my i we us a an the some any of for to at in
    on from with and or is who sells now today open urgent urgently asap
    rate rates price prices pricing cost costs charge charges list how much what whats per online
    available number contact daam dam bhav bhaav kimat keemat qeemat kitna kitne kitni kya
    रेट दाम भाव कीमत क़ीमत प्राइस कितना कितने कितनी क्या ऑनलाइन
    one two three four five six ten twenty half

    paani pani panee kan kain botal botale botalen botlen peene pine pina wala wali wale vala vali
    vale ka ki ke ko se mein mujhe mujhko hame hamein humein mere mera meri hamare liye chahiye
    chaiye chahie bhejo bhej bhejiye bhejna dena do de dijiye lao mangao mangwao mangwana karo kar
    karna hai hain paas pas aas ghar par pe jaldi abhi aaj dukan dukaan bhaiya bhai aur koi kahan
    milega dikhao ek teen char paanch panch bees

    पानी वाटर वॉटर कैन केन कैन्स कान जार कैंपर कैम्पर बोतल बोतलें बोतले बॉटल बाटल मिनरल आरओ लीटर लिटर
    एमएल पीने वाला वाली वाले का की के को से में मुझे मुझको हमें मेरे मेरा मेरी हमारे लिए चाहिए चाहिये
    भेजो भेज भेजिए भेजना देना दो दे दीजिए लाओ मंगाओ मंगवाओ मंगवाना करो कर करना है हैं पास आस आसपास
    नज़दीक नजदीक घर पर पे जल्दी अभी आज दुकान सप्लायर सप्लाई डिलीवरी ऑर्डर भैया भाई और कोई कहाँ कहां
    मिलेगा दिखाओ कृपया प्लीज़ प्लीज एक तीन चार पाँच पांच दस बीस
  `),
);

/** As generic, but also found in names: looked for first, and dropped if nobody has them. */
export const describingWords = wordsOf(`
  pure fresh clean cold chilled cool safe filter filtered purified best good cheap cheapest big large
  small fast quick local jal neer thanda saaf shudh sasta accha bada badi chota choti das bis
  जल नीर ठंडा साफ़ साफ शुद्ध सस्ता अच्छा बड़ा बड़ी छोटा छोटी
`);

/** The goods themselves. A supplier named with these alone must not capture everyone's search for them. */
export const goodsWords = new Set(
  wordsOf(`
    water waters can cans bottle bottles jar jars drinking mineral packaged ro litre liter ltr l near me
    paani pani botal ka ki पानी वाटर वॉटर कैन केन जार बोतल लीटर मिनरल आरओ का की
  `),
);
