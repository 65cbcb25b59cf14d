type ProblemCode
  = | 'empty'
    | 'notDigits'
    | 'notWhole'
    | 'negative'
    | 'outOfRange'
    | 'goalNotBelow'
    | 'baselineNotAbove'
    | 'notDecimal'
    | 'decimalOutOfRange'
    | 'phoneCharacters'
    | 'phoneLength'
    | 'tooLong'
    | 'nameTaken'
    | 'currency'
    | 'future'
    | 'tooOld'
    | 'belowLogged'
    | 'overEntry'
    | 'overDay'
    | 'riseOverDay'

/** Why input was refused. `min` and `max` fill in the message. */
export interface Problem {
  code: ProblemCode
  min?: number
  max?: number
}

export type Checked<Value> = { value: Value, problem?: undefined } | { value?: undefined, problem: Problem }

export function refuse(code: ProblemCode, bounds?: Omit<Problem, 'code'>): { problem: Problem } {
  return { problem: { code, ...bounds } }
}
