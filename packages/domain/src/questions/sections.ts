import type { Question } from '../records/types';

interface QuestionSection {
  /** A heading may come round again, so each run is known by its first question. */
  id: string;
  title?: string;
  questions: Question[];
}

/** Runs of questions under one heading. */
export function sectionsOf(questions: Question[]): QuestionSection[] {
  const sections: QuestionSection[] = [];
  for (const question of questions) {
    const last = sections.at(-1);
    if (last && last.title === question.section) last.questions.push(question);
    else sections.push({ id: question.id, title: question.section, questions: [question] });
  }
  return sections;
}
