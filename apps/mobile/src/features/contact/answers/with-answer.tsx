import type { ReactNode } from 'react';
import { GoneScreen, QueryScreen } from '../../../ui';
import type { AnswerCalls } from './answer-calls';

interface WithAnswerProps<Answer> {
  calls: AnswerCalls<Answer>;
  /** None for a new answer. */
  id: string | undefined;
  title: string;
  children: (answer?: Answer) => ReactNode;
}

/** Finds the answer that a form's link names. */
export function WithAnswer<Answer extends { id: string }>({
  calls,
  id,
  title,
  children,
}: WithAnswerProps<Answer>): ReactNode {
  const query = calls.useAll();
  if (!id) return children();
  return (
    <QueryScreen title={title} query={query}>
      {(answers) => {
        const answer = answers.find((each) => each.id === id);
        return answer ? children(answer) : <GoneScreen title={title} />;
      }}
    </QueryScreen>
  );
}
