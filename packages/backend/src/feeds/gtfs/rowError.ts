import { InputError } from "../../core/inputError";

/** A fault that costs only what depends on one row. */
export class RowError extends InputError {
  constructor(file: string, line: number, cause: string) {
    super(`${file} line ${line}: ${cause}`);
  }
}
