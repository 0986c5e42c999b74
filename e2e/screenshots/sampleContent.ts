/** What a writer and a reader type about the sample script, in each language of the screenshots. */
export const SAMPLE_CONTENT = {
  en: {
    readerNotes: [
      'Do we know she is short of the fare? One beat earlier would make his offer land harder.',
      'Best line in the scene.',
      'I missed this on the first read. Do we need it?',
    ],
    sceneNote: 'She already knows he will say yes. Play the coins as a test, not a plea.',
    captures: [
      'End on the lamp going out, seen from the far shore.',
      'The red coat belongs to his daughter.',
    ],
    checkpointName: 'First draft',
    characterName: 'IDRIS',
    rewrittenDialogue: 'Last boat left an hour ago.',
    polishedAction:
      'Rain needles the water. LEILA (30s) counts coins under the one lamp. A belt holds her suitcase shut.',
  },
  ar: {
    readerNotes: [
      'هل نعرف لماذا تنتظر هنا؟ إشارة مبكرة ستجعل اللحظة أقوى.',
      'أجمل سطر في المشهد.',
      'فاتني هذا في القراءة الأولى. هل نحتاج إليه؟',
    ],
    sceneNote: 'الحارس يعرفها منذ اللحظة الأولى، لكنه ينتظر أن تسأل هي.',
    captures: [
      'تعود ساعة المحطة إلى الدوران في اللقطة الأخيرة.',
      'في الصندوق تذكرة لم يستعملها أبوها.',
    ],
    checkpointName: 'المسودة الأولى',
    characterName: 'الناظر',
    rewrittenDialogue: 'القطار الأخير لم يعد يتوقف هنا.',
    polishedAction: 'يسند الحارس مكنسته ويتأملها.',
  },
  ru: {
    readerNotes: [
      'Мы уже знаем, почему она не приехала зимой? Намёк чуть раньше усилил бы момент.',
      'Лучшая реплика в сцене.',
      'При первом чтении это теряется. Оно нужно?',
    ],
    sceneNote: 'Он не упрекает её. Ёлка говорит всё за него.',
    captures: ['В финале в окнах зажигаются гирлянды.', 'Под ёлкой всё ещё лежит её подарок.'],
    checkpointName: 'Первый вариант',
    characterName: 'ФЁДОР',
    rewrittenDialogue: 'Ещё чаю? «Нет». Так ты с детства отвечала на всё.',
    polishedAction:
      'Они несут ёлку через двор. У баков Нина втыкает её в сугроб и достаёт мандарин.',
  },
  hi: {
    readerNotes: [
      'क्या हमें पता है कि चिट्ठी किसके नाम है? थोड़ा पहले इशारा दें।',
      'दृश्य की सबसे अच्छी पंक्ति।',
      'पहली बार पढ़ने में यह छूट गया। क्या इसकी ज़रूरत है?',
    ],
    sceneNote: 'श्यामलाल जानता है कि चिट्ठी उसी से खोई थी, पर कहता नहीं।',
    captures: ['अंत में साइकिल की घंटी दूर जाती सुनाई दे।', 'चिट्ठी कभी खोलकर न दिखाई जाए।'],
    checkpointName: 'पहला ड्राफ़्ट',
    characterName: 'रामदीन',
    rewrittenDialogue: 'तीस साल पुरानी मुहर। इसे रात से पहले पहुँचाना होगा।',
    polishedAction: 'बूढ़ी स्त्री दरवाज़ा खोलती है। लिखावट देखकर मुस्कुरा देती है।',
  },
};
