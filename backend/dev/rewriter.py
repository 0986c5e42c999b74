"""A rule-based stand-in for the model server."""

import re
from dataclasses import dataclass

from fanoos.schemas.common import Language
from fanoos.schemas.polish import PolishRequest


@dataclass(frozen=True)
class Rules:
    # Removed by "tighter".
    fillers: tuple[str, ...]
    # Put in front by "looser".
    opener: str
    # Substituted by "clearer".
    replacements: dict[str, str]


RULES_BY_LANGUAGE: dict[Language, Rules] = {
    "en": Rules(
        ("well,", "I mean", "you know,", "really", "very", "just", "actually", "only", "slowly"),
        "Well, ",
        {"in order to": "to", "utilize": "use", "commence": "start", "beneath": "under"},
    ),
    "ar": Rules(
        ("في الحقيقة", "في الواقع", "يعني", "جداً", "جدا", "حقاً", "فقط"),
        "يعني، ",
        {"في الوقت الراهن": "الآن", "من أجل أن": "كي", "على الرغم من": "رغم"},
    ),
    "ru": Rules(
        ("на самом деле", "в общем", "как бы", "очень", "просто", "ну"),
        "Ну, ",
        {"в настоящее время": "сейчас", "для того чтобы": "чтобы", "данный": "этот"},
    ),
    "es": Rules(
        ("en realidad", "o sea", "bueno,", "realmente", "simplemente", "muy"),
        "Bueno, ",
        {"con el fin de": "para", "en este momento": "ahora", "utilizar": "usar"},
    ),
    "fr": Rules(
        ("en fait", "eh bien", "du coup", "vraiment", "simplement", "très"),
        "Eh bien, ",
        {"afin de": "pour", "en ce moment": "maintenant", "débuter": "commencer"},
    ),
    "hi": Rules(
        ("असल में", "दरअसल", "मतलब", "बहुत", "सचमुच"),
        "अच्छा, ",
        {"वर्तमान में": "अभी", "किंतु": "लेकिन", "प्रतीक्षा": "इंतज़ार"},
    ),
    "pt-BR": Rules(
        ("na verdade", "quer dizer", "bem,", "realmente", "simplesmente", "muito"),
        "Bem, ",
        {"a fim de": "para", "neste momento": "agora", "utilizar": "usar"},
    ),
}


class FakeRewriter:
    def rewrite_passage(self, request: PolishRequest) -> str:
        rules = RULES_BY_LANGUAGE[request.language or "en"]
        original = request.text.strip()
        if request.mode == "looser":
            return rules.opener + lowercase_first_word(original)

        text = original
        if request.mode == "tighter":
            for filler in rules.fillers:
                text = re.sub(build_phrase_pattern(filler) + "[,،]? *", "", text)
            text = re.sub(r"[,،]? +(?=[.।]|$)", "", text)
        else:
            for phrase, replacement in rules.replacements.items():
                text = re.sub(build_phrase_pattern(phrase), replacement, text)
        if original[0].isupper():
            text = text[:1].upper() + text[1:]
        return text or original


def build_phrase_pattern(phrase: str) -> str:
    r"""Match whole words. `\b` fails beside Arabic and Devanagari vowel marks."""
    return rf"(?i)(?<!\S){re.escape(phrase)}(?=[\s,،.!?؟।]|$)"


def lowercase_first_word(text: str) -> str:
    """Leave "I" and names in capitals as they are."""
    return text[0].lower() + text[1:] if text[1:2].islower() else text
