// Written by scripts/writeMonthNames.js from Unicode's CLDR: how phones shorten each month.
export const MONTH_NAMES = [
  "degen degenier ene faoi gen ian ion jaan jan janv led oca ođđj sij sty tammi urt xan yan ιαν сту січ янв јан қаң հնվ ינו׳ جانفي جنوری كانونالثاني يانۋار يناير ژانویه کانوونیدووەم जन॰ जाने জানু જાન્યુ ஜன జన ಜನ มค იან មករា",
  "chw chwef defebr defebrier feb febr fev fevr fra gearr guov helmi lut ots peb shk sub uno veebr velj φεβ ақп лют феб фев февр փտվ פבר׳ شباط شوبات فبراير فروری فوریه فيفري فېۋرال फ़र॰ फेब्रु ফেব ફેબ્રુ பிப் ఫిబ్ర ಫೆಬ್ರ กพ თებ កុម្ភៈ",
  "bre demarc maalis mac mae mar marc mars mart marts marz maw mrt mrz njuk ozu μαρ бер мар март нау сак մրտ מרץ آذار مارت مارس مارچ ئازار मार्च মার্চ માર્ચ மார் మార్చి ಮಾರ್ಚ್ มีค მარ មីនា",
  "abr api apr avr cuo dub d’abr d’abril ebr gibl huhti kwi nis pri tra απρ апр квіт кра сәу ապր אפר׳ آوریل أبريل أفريل اپریل نيسان نیسان ئاپرېل अप्रैल एप्रि এপ্রি এপ্রিল એપ્રિલ ஏப் ఏప్రి ಏಪ್ರಿ เมย აპრ មេសា",
  "ceit demai demaig kve mag mai maig maijs maio maj may mee mei mej mies svi touko μαι маи мам мая мај трав մյս מאי أيار ماي مايو مه مئی ئایار मई मे মে મે மே మే ಮೇ พค მაი ឧសភា",
  "cvn cze dejunh dejuny eka geas giu gun haz hun iun iyn juin jun june juni juny juuni kesa lip meh ogmh qer xuno ιουν июн июнь мау черв чэр јун հնս יוני جوان جون حزيران حوزەیران يونيو ئىيۇن ژوئن जून জুন જૂન ஜூன் జూన్ ಜೂನ್ มิย ივნ មិថុនា",
  "cvc dejul dejulhet gor gorff heina hul iuch iul iyl juil juill jul juli july juuli korr lip lug lul srp suoi tem uzt xul ιουλ июл июль лип ліп шіл јул հլս יולי تموز تەمووز جولائی جويلية يوليو يوليوز ئىيۇل ژوئیه जुलै जुल॰ জুল জুলাই જુલાઈ ஜூலை జులై ಜುಲೈ กค ივლ កក្កដា",
  "abu ag ago agu aout aug avg avq awst aww borg d’ag d’agost elo gush kol luna ogo sie srp αυγ авг жні серп там օգս אוג׳ اوت آب أغسطس أوت اگست غشت ئاب ئاۋغۇست अग॰ ऑग আগ আগস্ট ઑગસ્ટ ஆக ఆగ ಆಗ สค აგვ សីហា",
  "cakc deset desetembre eyl ira medi ruj sen sep sept set sht sult syys szept wrz zar σεπ вер сен сент сеп қыр սեպ ספט׳ أيلول سبتمبر ستمبر سپتامبر سېنتەبىر شتنبر ئەیلوول सप्टें सित॰ সেপ সেপ্ট સપ્ટે செப் సెప్టెం ಸೆಪ್ಟೆಂ กย სექ កញ្ញា",
  "damh d’oct d’octobre eki golg hyd lis loka oct okt ott out paz rij tet urr οκτ жовт кас окт қаз հոկ אוק׳ أكتوبر اکتبر اکتوبر تشرينالأول تشرینییەکەم ئۆكتەبىر अक्टू॰ ऑक्टो অক্টো ઑક્ટો அக் అక్టో ಅಕ್ಟೋ ตค ოქტ តុលា",
  "aza denov denovembre kas lis marras nen nob nov noy samh skab stu tach νοε лист ліс нов ное ноя нояб қар նոյ נוב׳ تشرينالثاني تشرینیدووەم نوامبر نوفمبر نومبر نونبر نويابىر नव॰ नोव्हें নভে নভেম্বর નવે நவ నవం ನವೆಂ พย ნოე វិច្ឆិកា",
  "abe ara dec dedecembre dedes dek des dets dez dhj dic dis dubh gru joulu juov pro rhag δεκ груд дек дец жел сне դեկ דצמ׳ دجنبر دسامبر دسمبر ديسمبر دېكابىر كانونالأول کانونییەکەم डिसें दिस॰ ডিসে ડિસે டிச డిసెం ಡಿಸೆಂ ธค დეკ ធ្នូ",
];
