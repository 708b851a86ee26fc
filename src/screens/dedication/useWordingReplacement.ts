import { useState } from 'react';

import type { DedicationForm } from './formProps';

export interface Replacement {
  previousLines: string[];
  newLines: string[];
  message: string;
}

export interface WordingReplacement {
  lastReplacement: Replacement | null;
  /** Sets every line at once. `message` describes the change beside its Undo button. */
  replaceLines: (newLines: string[], message: string) => void;
  undoReplacement: () => void;
}

export function useWordingReplacement(form: DedicationForm): WordingReplacement {
  const [lastReplacement, setLastReplacement] = useState<Replacement | null>(null);

  function setLines(lines: string[]): void {
    lines.forEach((line, index) => form.setValue(`plaqueLines.${index}`, line));
  }

  return {
    lastReplacement,
    replaceLines(newLines, message) {
      setLastReplacement({ previousLines: [...form.getValues('plaqueLines')], newLines, message });
      setLines(newLines);
    },
    undoReplacement() {
      if (lastReplacement) setLines(lastReplacement.previousLines);
      setLastReplacement(null);
    },
  };
}
