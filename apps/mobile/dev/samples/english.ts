export const ENGLISH_SAMPLE = `Title: The Last Ferry
Credit: Written by
Author: Nadia Farouk
Draft date: January 2027
Contact:
	Harbour Light Pictures
	nadia@example.com

FADE IN:

EXT. FERRY DOCK - NIGHT

[[Shoot at slack tide. The lamp is the only practical.]]

Rain needles the water. LEILA (30s) counts coins under the only working lamp. Behind her, a suitcase held shut with a belt.

OMAR (60s) sits on the gunwale of a small ferry, reading a newspaper that is slowly coming apart.

OMAR
(not looking up)
Last boat left at nine.

LEILA
Then why is your engine still warm?

He folds the newspaper. Beneath it, a brass key and a child's red coat.

OMAR
One way. No lights, and no questions.

CUT TO:

INT. WHEELHOUSE - NIGHT

The shore slides away behind wet glass. Omar steers with one hand. A compass trembles in its cracked bowl.

LEILA
How long to the other side?

OMAR
That was a question.

She almost smiles. He takes a thermos from under the wheel and sets it where she can reach it.

OMAR (CONT'D)
Forty minutes. Fifty, if the river is in a mood.

INT. PASSENGER CABIN - NIGHT

Twelve benches, all empty. Leila wrings out her scarf. Something under the last bench *sneezes*.

She kneels. MINA (8) stares back at her from a nest of life jackets, hugging a biscuit tin.

MINA
I'm not here.

LEILA
Neither am I.
(sitting on the floor)
What's in the tin?

MINA
Letters. They keep coming back, so I'm delivering them myself.

Leila turns the top envelope to the window. She knows the address. She puts it back very carefully.

EXT. FERRY - FOREDECK - NIGHT

Fog has come down on the river. Leila leans in at the wheelhouse door, rain running off her chin.

LEILA
There is a child on your boat.

OMAR
Every Thursday. She thinks I don't know. We go over, she looks at the house, she loses her nerve, we come back.

LEILA
And you let her?

OMAR
I bring the coat.

A HORN, low and very close. Omar kills the engine.

EXT. RIVER - CONTINUOUS

A gravel barge grows out of the fog, tall as a street. It passes near enough to touch. The ferry rolls in its wake.

The suitcase skates across the deck. Mina, in the cabin doorway, loses her footing. Leila can reach only one of them.

The suitcase goes over the side without a sound.

INT. WHEELHOUSE - LATER

Mina wears the red coat and drinks from the lid of the thermos. Nobody mentions that she is here.

OMAR
I can turn around.

LEILA ^
Keep going.

MINA
Was it important?

LEILA
It was everything I took when I left. I was bringing it back to say sorry. Now I suppose I will have to use words.

Omar fits the brass key into the panel. He turns it, and for the first time the ferry's **lights come on**.

EXT. ISLAND LANDING - DAWN

Grey light, a rope, a row of shuttered houses. One of them has a blue door. Leila and Mina stand at the foot of the ramp and neither moves.

OMAR (O.S.)
I leave in an hour. With you or without you.

MINA
(whispering)
He always waits.

DISSOLVE TO:

EXT. HOUSE WITH THE BLUE DOOR - MORNING

Mina holds the tin. Leila holds nothing at all. Inside, a radio is playing and a kettle is starting to sing.

MINA
Do you know her?

LEILA
She taught me to knock.

She lifts the girl up to the knocker.

Far below, Omar switches off the engine and opens what is left of his newspaper.

> FADE OUT.
`;
