import ar from './locales/ar';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import hi from './locales/hi';
import ptBR from './locales/pt-BR';
import ru from './locales/ru';

export const resources = { en, ar, ru, es, fr, hi, 'pt-BR': ptBR };
