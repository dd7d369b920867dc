// Speaks one prompt at a time, the most important first. A prompt's text is built when its turn comes, so that it
// states the distance of that moment, or is dropped as stale.
import type { Language } from '@gabarit/core/schemas/user';
import type { Speech } from '../../platform/speech';
import { logFailure } from '../logFailure';

/** From most to least important. */
const PRIORITIES = ['redAlert', 'redRepeat', 'warning', 'turn', 'structure', 'notice'] as const;
export type PromptPriority = (typeof PRIORITIES)[number];

const CHIMED_PRIORITIES: PromptPriority[] = ['redAlert', 'redRepeat', 'warning'];

/** Longer than any sentence. A speech engine that has died never reports an end. */
const UTTERANCE_TIMEOUT_MS = 25_000;

export interface Prompt {
  priority: PromptPriority;
  /** Null once the prompt is stale. */
  getText(): string | null;
}

function getRank({ priority }: Prompt): number {
  return PRIORITIES.indexOf(priority);
}

export class SpeechQueue {
  private pendingPrompts: Prompt[] = [];
  private current: { prompt: Prompt; startedAtMs: number } | null = null;

  constructor(
    private readonly speech: Speech,
    private readonly getLanguage: () => Language,
  ) {}

  /** A red alert cuts off any other prompt, which is then spoken again from its start. */
  enqueuePrompts(prompts: Prompt[]): void {
    const hasPriority = (priority: PromptPriority): boolean => prompts.some((prompt) => prompt.priority === priority);
    const interruptedPrompt =
      hasPriority('redAlert') && this.current?.prompt.priority !== 'redAlert' && this.current?.prompt;
    if (interruptedPrompt) this.pendingPrompts.unshift(interruptedPrompt);
    if (hasPriority('redRepeat'))
      this.pendingPrompts = this.pendingPrompts.filter(({ priority }) => priority !== 'redRepeat');
    this.pendingPrompts = [...this.pendingPrompts, ...prompts].sort((left, right) => getRank(left) - getRank(right));

    // Android pauses timers in the background, so the timeout is checked here, on every fix.
    const hasTimedOut = this.current !== null && Date.now() - this.current.startedAtMs > UTTERANCE_TIMEOUT_MS;
    if (interruptedPrompt || hasTimedOut || (!this.current && prompts.length > 0)) void this.speakNextPrompt();
  }

  clearPrompts(): void {
    this.pendingPrompts = [];
    this.current = null;
    void logFailure('Stopping speech', this.speech.stopSpeaking());
  }

  private async speakNextPrompt(): Promise<void> {
    const prompt = this.pendingPrompts.shift();
    if (!prompt) return this.clearPrompts();
    const text = prompt.getText();
    const current = { prompt, startedAtMs: Date.now() };
    this.current = current;
    if (text !== null) {
      const hasChime = CHIMED_PRIORITIES.includes(prompt.priority);
      await logFailure('Speaking', this.speech.speakUtterance({ text, language: this.getLanguage(), hasChime }));
    }
    if (this.current === current) void this.speakNextPrompt();
  }
}
