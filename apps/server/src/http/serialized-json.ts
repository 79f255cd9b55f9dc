/** A response body that is already JSON text. `Value` is the type that it parses to. */
export class SerializedJson<Value> {
  declare readonly valueType: Value;

  constructor(readonly text: string) {}
}
