export const PORTUGUESE_SAMPLE = `Title: O Farol de São João
Credit: Escrito por
Author: Beatriz Araújo

INT. FAROL - NOITE

A lâmpada está apagada. CONCEIÇÃO (60) sobe a escada com um lampião. TIÃO (10) vem atrás, carregando um espelho maior do que ele.

TIÃO
Vó, isso não vai dar certo.

CONCEIÇÃO
(sem fôlego)
Seu avô dizia a mesma coisa. E sempre achou o caminho de casa.

> CORTA PARA:

EXT. MAR ABERTO - NOITE

Na jangada, três pescadores remam às cegas. Um ponto de luz treme no horizonte. O mais velho tira o chapéu.

PESCADOR
É ela. Vira a proa!

> FADE OUT.
`;
