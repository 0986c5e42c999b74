import type { Language } from '../languages/language';

interface Vocabulary {
  /** Separated by spaces. */
  words: string;
  names: string;
  /** One character each; repeats make a mark more frequent. */
  sentenceEnds: string;
}

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: {
    words:
      'the and is you with of she his her to it what a in on never window lantern river waits opens ' +
      'slowly remembers half-empty kitchen letter train across nobody photograph borrowed rain ' +
      'door listens tomorrow harbour quiet stairs coat before understands key runs again old',
    names: 'Leila Omar Mina Ferryman Inspector Maya Jonah Ruth',
    sentenceEnds: '....?!',
  },
  ar: {
    words:
      'في من على إلى هذا التي كان لا قد ثم النافذة الفانوس النهر ينتظر تفتح ببطء يتذكر المطبخ رسالة ' +
      'القطار عبر أحد صورة المطر الباب يستمع غدا الميناء هادئ السلم معطف قبل تفهم مفتاح يركض قديم',
    names: 'ليلى عمر سلمى الحارس المفتش مريم يوسف هدى',
    sentenceEnds: '....؟!',
  },
  ru: {
    words:
      'и в не на она что с как это окно фонарь река ждёт открывает медленно вспоминает кухня письмо ' +
      'поезд через никто фотография дождь дверь слушает завтра гавань тихо лестница пальто кто-то',
    names: 'Нина Пётр Вера Сторож Инспектор Маша Олег Зоя',
    sentenceEnds: '....?!',
  },
  es: {
    words:
      'el los las y con una ella del pero muy ventana farol río espera abre despacio recuerda cocina ' +
      'carta tren nadie fotografía lluvia puerta escucha puerto silencio escalera abrigo llave señal',
    names: 'Lucía Ramón Inés Guardia Inspector Marta Íñigo Sol',
    sentenceEnds: '....?!',
  },
  fr: {
    words:
      'le les et est il elle une dans je pas fenêtre lanterne rivière attend ouvre lentement cuisine ' +
      'lettre train personne photographie pluie porte écoute demain port escalier manteau peut-être',
    names: 'Élise Maëlle Léon Gardien Inspecteur Chloé Noé Anne',
    sentenceEnds: '....?!',
  },
  hi: {
    words:
      'और में से को है नहीं वह यह पर खिड़की लालटेन नदी इंतज़ार खोलती धीरे-धीरे याद रसोई चिट्ठी ट्रेन कोई ' +
      'तस्वीर बारिश दरवाज़ा सुनता कल बंदरगाह शांत सीढ़ियाँ कोट पहले समझती चाबी दौड़ता पुराना क्षमा स्त्री',
    names: 'प्रिया श्यामलाल मीरा चौकीदार निरीक्षक राधा अर्जुन गीता',
    sentenceEnds: '।।।।?!',
  },
  'pt-BR': {
    words:
      'não um uma com ela ele você é da em janela lampião rio espera abre devagar lembra cozinha carta ' +
      'trem ninguém fotografia chuva porta escuta amanhã porto silêncio escada casaco guarda-chuva',
    names: 'Conceição Tião Beatriz Vigia Inspetor Marta João Lia',
    sentenceEnds: '....?!',
  },
};
