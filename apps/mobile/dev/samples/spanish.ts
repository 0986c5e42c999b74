export const SPANISH_SAMPLE = `Title: La última función
Credit: Escrito por
Author: Inés Muñoz

INT. CABINA DE PROYECCIÓN - NOCHE

RAMÓN (70) enhebra la película sin mirar. Su nieta, LUCÍA (12), vigila la sala por el ventanuco.

LUCÍA
¿Y si no viene nadie?

RAMÓN
(soplando el polvo)
Entonces nadie podrá quejarse del final.

> CORTE A:

EXT. PLAZA DEL PUEBLO - NOCHE

Lucía sale con el cartel de «cerrado» bajo el brazo. La cola da la vuelta a la fuente. Cada vecino trae su propia silla.

LUCÍA
¡Abuelo! ¡Gira el proyector hacia la ventana!

> FUNDIDO A NEGRO.
`;
