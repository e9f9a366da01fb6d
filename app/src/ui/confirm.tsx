import { atom, getDefaultStore, useAtom } from 'jotai';
import { Button } from './button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

const questionAtom = atom<(Question & { answer(isYes?: boolean): void }) | null>(null);

/** Answers nothing if it is closed with neither button. `Alert.alert` does nothing in a browser. */
export function ask(question: Question): Promise<boolean | undefined> {
  return new Promise((answer) => getDefaultStore().set(questionAtom, { ...question, answer }));
}

/** Asks before something that is hard to undo. */
export const confirm = (question: Question) => ask(question).then(Boolean);

export function ConfirmHost() {
  const [question, setQuestion] = useAtom(questionAtom);
  if (!question) return null;

  const answerWith = (isYes?: boolean) => () => {
    setQuestion(null);
    question.answer(isYes);
  };
  const buttons = (
    <Row wrap>
      <Button grow label={question.no ?? 'Go back'} onPress={answerWith(false)} />
      <Button
        grow
        kind={question.isDestructive ? 'danger' : 'primary'}
        label={question.yes}
        onPress={answerWith(true)}
      />
    </Row>
  );
  return (
    <Sheet title={question.title} onClose={answerWith()} footer={buttons}>
      <Text>{question.message}</Text>
    </Sheet>
  );
}
