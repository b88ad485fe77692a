from dataclasses import dataclass, field

from tappet.evidence.schemas import Source, SuggestedAction


@dataclass
class AnswerDraft:
    paragraphs: list[str] = field(default_factory=list)
    sources: list[Source] = field(default_factory=list)
    actions: list[SuggestedAction] = field(default_factory=list)

    def cite_source(self, source: Source) -> str:
        """List source once, and return its citation marker."""
        if source not in self.sources:
            self.sources.append(source)
        return f"[{self.sources.index(source) + 1}]"

    def add_paragraph(self, *sentences: str) -> None:
        self.paragraphs.append(" ".join(sentences))
