/** A response body that is already JSON text. `Value` is the type that it parses to. */
export class SerializedJson<Value> {
  /** Exists only for the compiler, which would otherwise treat every `Value` as compatible. */
  declare readonly valueType: Value;

  constructor(readonly text: string) {}
}
