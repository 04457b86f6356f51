/** How far a long job has come, in any unit. */
interface Progress {
  step: string;
  done?: number;
  total?: number;
}

export type OnProgress = (progress: Progress) => void;
