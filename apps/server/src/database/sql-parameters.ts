/** Collects the values of a statement whose text is composed of SQL fragments. */
export class SqlParameters {
  readonly values: unknown[] = [];

  /**
   * Returns the SQL that stands for `value`. The subquery hides the value from the planner, which then keeps one
   * generic plan for the statement instead of planning each execution.
   */
  add(value: unknown, sqlType: string): string {
    return `(select ${this.addPlaceholder(value, sqlType)})::${sqlType}`;
  }

  /** Returns a bare placeholder, for the argument of an SQL function: a subquery there would prevent inlining. */
  addPlaceholder(value: unknown, sqlType: string): string {
    this.values.push(value);
    return `$${this.values.length}::${sqlType}`;
  }

  /** Returns a row constructor, for comparison with a sort key. */
  addRow(values: unknown[], sqlTypes: string[]): string {
    return `(${sqlTypes.map((sqlType, index) => this.add(values[index], sqlType)).join(', ')})`;
  }
}
