export const FRENCH_SAMPLE = `Title: Marée basse
Credit: Écrit par
Author: Chloé Lefèvre

EXT. GRÈVE - AUBE

La mer s'est retirée très loin. ÉLISE (50) avance pieds nus, une pelle sur l'épaule. Sa sœur MAËLLE (45) compte ses pas.

MAËLLE
Cent douze. Tu es sûre que c'était ici\u00a0?

ÉLISE
(sans ralentir)
Nous avions de plus petites jambes.

> FONDU ENCHAÎNÉ\u00a0:

INT. CAFÉ DU PORT - JOUR

Une boîte rouillée trône entre deux tasses. Ni l'une ni l'autre n'ose soulever le couvercle.

MAËLLE
On pourrait la remettre où elle était. Et revenir l'année prochaine.

> FONDU AU NOIR.
`;
