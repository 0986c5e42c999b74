/** Two reader's notes in each language of the screenshots. */
export const SAMPLE_NOTES = {
  en: [
    'Do we know she is short of the fare? One beat earlier would make his offer land harder.',
    'Best line in the scene.',
  ],
  ar: ['هل نعرف لماذا تنتظر هنا؟ إشارة مبكرة ستجعل اللحظة أقوى.', 'أجمل سطر في المشهد.'],
  ru: [
    'Мы уже знаем, почему она ждёт? Намёк чуть раньше усилил бы момент.',
    'Лучшая реплика в сцене.',
  ],
  hi: ['क्या हमें पता है कि वह किसका इंतज़ार कर रही है? थोड़ा पहले इशारा दें।', 'दृश्य की सबसे अच्छी पंक्ति।'],
};
