import { createContext, use } from 'react';

import { explain } from '@/libs/errors/problem';
import { observable, type Observable } from '@/libs/state/observable';

interface Answer {
  label: string;
  kind: 'main' | 'tonal' | 'danger';
}

interface Question<Action extends Answer> {
  title: string;
  message?: string;
  /** Stacked above the button that cancels. */
  actions: readonly Action[];
  cancel?: string;
}

interface OpenQuestion extends Question<Answer> {
  answer: (action: Answer | null) => void;
}

interface Toast {
  text: string;
  action?: { label: string; run: () => void };
}

/** The app's one dialog and one toast. */
export interface Messages {
  /** Resolves to the action chosen, or to null if the user cancels. */
  ask: <Action extends Answer>(question: Question<Action>) => Promise<Action | null>;
  toast: (toast: Toast | null) => void;
  /** Waits for work, shows why if it fails, and resolves to whether it succeeded. */
  attempt: (work: Promise<unknown>, otherwise?: string) => Promise<boolean>;
  openQuestion: Observable<OpenQuestion | null>;
  openToast: Observable<Toast | null>;
}

export function createMessages(): Messages {
  const openQuestion = observable<OpenQuestion | null>(null);
  const openToast = observable<Toast | null>(null);
  return {
    openQuestion,
    openToast,
    toast: openToast.set,

    ask: (question) =>
      new Promise((resolve) => {
        const answer = (chosen: Answer | null): void => {
          resolve(question.actions.find((action) => action === chosen) ?? null);
          // A question that follows at once takes this dialog over: iOS can't present a modal
          // while another is being dismissed.
          setTimeout(() => openQuestion.get()?.answer === answer && openQuestion.set(null));
        };
        openQuestion.get()?.answer(null);
        openQuestion.set({ ...question, answer });
      }),

    attempt: (work, otherwise = 'Couldn’t save that. Nothing was changed.') =>
      work.then(
        () => true,
        (error: unknown) => {
          openToast.set({ text: explain(error, otherwise) });
          return false;
        },
      ),
  };
}

export const MessagesContext = createContext<Messages | null>(null);

export function useMessages(): Messages {
  const messages = use(MessagesContext);
  if (!messages) throw new Error('There is no MessagesContext above this component.');
  return messages;
}
