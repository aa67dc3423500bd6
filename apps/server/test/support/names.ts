// Model-written test data.

const pairs = (list: string) =>
  list
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(':'));

/** Given names, in Latin letters and in Devanagari. */
export const commonNames = pairs(`
  Aarti:आरती Abhishek:अभिषेक Aditi:अदिति Aditya:आदित्य Ajay:अजय Akash:आकाश Alka:अलका Alok:आलोक Aman:अमन Amar:अमर
  Amit:अमित Anand:आनंद Anil:अनिल Anita:अनीता Anjali:अंजलि Anju:अंजू Ankit:अंकित Ankita:अंकिता Anuj:अनुज Archana:अर्चना
  Arjun:अर्जुन Arun:अरुण Arvind:अरविंद Asha:आशा Ashish:आशीष Ashok:अशोक Atul:अतुल Babita:बबीता Bharat:भरत Bhavna:भावना
  Chandan:चंदन Chetan:चेतन Daya:दया Deepa:दीपा Deepak:दीपक Dev:देव Dheeraj:धीरज Dilip:दिलीप Dinesh:दिनेश Divya:दिव्या
  Ekta:एकता Farah:फ़राह Farhan:फ़रहान Ganesh:गणेश Ganga:गंगा Gaurav:गौरव Gautam:गौतम Geeta:गीता Girish:गिरीश Gopal:गोपाल
  Govind:गोविंद Gurpreet:गुरप्रीत Hari:हरि Harish:हरीश Harpreet:हरप्रीत Hema:हेमा Hemant:हेमंत Imran:इमरान Indu:इंदु Irfan:इरफ़ान
  Isha:ईशा Jagdish:जगदीश Jatin:जतिन Jaya:जया Jitendra:जितेंद्र Jyoti:ज्योति Kailash:कैलाश Kajal:काजल Kalpana:कल्पना Kamal:कमल
  Kamla:कमला Kapil:कपिल Karan:करण Kavita:कविता Khushi:खुशी Kiran:किरण Kishore:किशोर Komal:कोमल Krishna:कृष्ण Kunal:कुणाल
  Kusum:कुसुम Lakshmi:लक्ष्मी Lalit:ललित Lata:लता Madhu:मधु Mahesh:महेश Mala:माला Mamta:ममता Manish:मनीष Manju:मंजू
  Manoj:मनोज Maya:माया Meena:मीना Meera:मीरा Mohan:मोहन Mohit:मोहित Monika:मोनिका Mukesh:मुकेश Muskan:मुस्कान Nandini:नंदिनी
  Narendra:नरेंद्र Naresh:नरेश Naveen:नवीन Neelam:नीलम Neeraj:नीरज Neetu:नीतू Neha:नेहा Nidhi:निधि Nikhil:निखिल Nirmal:निर्मल
  Nisha:निशा Nitin:नितिन Om:ओम Pankaj:पंकज Parul:पारुल Pawan:पवन Payal:पायल Pooja:पूजा Poonam:पूनम Pradeep:प्रदीप
  Prakash:प्रकाश Pramod:प्रमोद Praveen:प्रवीण Preeti:प्रीति Prem:प्रेम Priya:प्रिया Priyanka:प्रियंका Pushpa:पुष्पा Rachna:रचना Radha:राधा
  Rahul:राहुल Raj:राज Raja:राजा Rajeev:राजीव Rajendra:राजेंद्र Rajesh:राजेश Raju:राजू Rakesh:राकेश Ram:राम Ramesh:रमेश
  Rani:रानी Rashmi:रश्मि Ravi:रवि Reena:रीना Rekha:रेखा Renu:रेनू Rita:रीता Ritu:रितु Rohan:रोहन Rohit:रोहित
  Roshni:रोशनी Sachin:सचिन Sagar:सागर Salman:सलमान Sameer:समीर Sana:सना Sandeep:संदीप Sandhya:संध्या Sangeeta:संगीता Sanjay:संजय
  Santosh:संतोष Sapna:सपना Sarita:सरिता Satish:सतीश Savita:सविता Seema:सीमा Shalini:शालिनी Shankar:शंकर Shanti:शांति Sheetal:शीतल
  Shilpa:शिल्पा Shivam:शिवम Shobha:शोभा Shreya:श्रेया Shyam:श्याम Simran:सिमरन Sita:सीता Sneha:स्नेहा Sonia:सोनिया Sonu:सोनू
  Subhash:सुभाष Sudha:सुधा Suman:सुमन Sumit:सुमित Sunil:सुनील Sunita:सुनीता Sunny:सनी Suraj:सूरज Suresh:सुरेश Sushma:सुषमा
  Swati:स्वाति Tanvi:तन्वी Tara:तारा Tarun:तरुण Uday:उदय Uma:उमा Umesh:उमेश Usha:उषा Vandana:वंदना Varsha:वर्षा
  Varun:वरुण Vijay:विजय Vikas:विकास Vikram:विक्रम Vinay:विनय Vinod:विनोद Vishal:विशाल Vivek:विवेक Yash:यश Yogesh:योगेश`);

export const surnames = pairs(`
  Kumar:कुमार Devi:देवी Singh:सिंह Sharma:शर्मा Das:दास Lal:लाल Rai:राय Pal:पाल Sen:सेन Khan:खान Jain:जैन`);

/** What admins, shops and drivers write when they name nobody. */
export const ordinaryTexts = [
  'The notice was sent twice and the licence has not been renewed.',
  'Licence photo is blurred. Please send a new one with the number in view.',
  'Seal was broken on two cans; the owner says a refund was sent on Monday.',
  'Sunny day, so keep the cans in the shade. Some were warm and smelt of plastic.',
  'Main road is jammed near the metro, running ten minutes late, sorry.',
  'Rate is the same as last month. Rent of the van went up, not the price.',
  'No one at home. I rang, then met the guard, who made me wait at the ramp.',
  'Lift is out of order, so we will carry it up. Mind the step and the wet mat.',
  'Approved after a visit. Address, pin and lab report all match. TDS is normal.',
  'Suspended until the sample is tested again. Many reviews seem to be from one man.',
  'The sum paid is less than the total. Send the rest or give the driver a note.',
  'Could not reach the site in the rain. Order marked failed, goods returned to the store.',
  'Review hidden: it is rude, and is a rant on a rival and not about this sale.',
  'Bhaiya gate par aa jao, paani rakh diya hai. Khali can wapas karna mat bhoolna.',
  'Kal subah tak pahunch jayega, thoda dheeraj rakho. Mera phone band tha.',
  'Ghar mein pooja hai, do can aur lana. Sara saman neeche rakh dena, maine suna nahi.',
  'आशा है कि पानी समय पर पहुँचेगा। देरी के लिए माफ़ी, कृपया धीरज रखें।',
  'घर में पूजा और आरती है, इसलिए संध्या से पहले दो कैन भेज दीजिए।',
  'तेज़ वर्षा से सड़क बंद है। आकाश साफ़ होते ही गाड़ी निकलेगी।',
  'यह पता हमारी सीमा से बाहर है। नक्शे की रेखा देख लीजिए।',
  'सीढ़ी में रोशनी नहीं है, प्रकाश का इंतज़ाम कर दें। कैन को सूरज से दूर रखें।',
  'पानी शीतल और निर्मल था, ग्राहक ने संतोष और खुशी जताई।',
  'शिकायत सही पाई गई। शांति बनाए रखें, किसी की भावना को ठेस न पहुँचे।',
  'विकास कार्य के कारण गली खुदी है, विशाल गड्ढे के पास गाड़ी नहीं जा सकती।',
  'लाइसेंस की नवीन प्रति भेजें। काम करना बंद नहीं होगा, पर समय कम है।',
  'मैंने सुना कि सारा माल रात को आया। कमाल है, कल तो मना कर दिया था।',
];
