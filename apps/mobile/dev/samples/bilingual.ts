export const BILINGUAL_SAMPLE = `Title: Rooftop Radio
Credit: Written by
Author: Karim Mansour

EXT. CAIRO ROOFTOP - DUSK

Satellite dishes and laundry. SALMA (17) tapes a wire to a broom handle while her GRANDFATHER holds the ladder.

@الجد
(ينظر إلى السماء)
لو وقعتِ، أمك لن تسامحني أبداً.

@سلمى
OK يلا، شغّل الراديو وقل لي ماذا تسمع.

He turns the dial. Static, a football match, more static. The word صوت is scratched into the lid of the set.

CUT TO:

INT. STAIRWELL - NIGHT

Neighbours sit on every step, listening. A song that nobody has heard in forty years drifts down from the roof.

@الجد (O.S.)
هذا صوت جدتك. سجّلته مرة واحدة فقط، ثم قالت إن الغناء للمطبخ وحده.

@سلمى
إذن فالليلة كل المدينة مطبخها.

> FADE OUT.
`;
