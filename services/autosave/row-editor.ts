/** The editing state of one record in a visit. It lives outside React, so it survives list recycling and tab changes. */
import { isEqual, pickBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FieldTexts, ResolvedRow, RowRules } from '@/domain/input/row-rules';

import type { AutosavedRow, Autosaver, SaveStatus } from './autosaver';

interface RowState<Values> extends ResolvedRow<Values> {
  /** The values from before the current edit, to which a rejected field returns. */
  baseline: Values;
  /** The text of the field being edited, and of any rejected field. */
  texts: FieldTexts<Values>;
  savedValues: Values;
  hasWriteFailed: boolean;
}

export class RowEditor<Values extends object> implements AutosavedRow {
  readonly state: StoreApi<RowState<Values>>;

  constructor(
    readonly recordId: string,
    storedValues: Values,
    readonly rules: RowRules<Values>,
    private readonly writeValues: (values: Values) => Promise<void>,
    private readonly autosaver: Autosaver,
  ) {
    this.state = createStore<RowState<Values>>(() => ({
      values: storedValues,
      baseline: storedValues,
      savedValues: storedValues,
      texts: {},
      issues: {},
      hasWriteFailed: false,
    }));
  }

  setText(field: keyof Values, text: string): void {
    const state = this.state.getState();
    const baseline = this.rules.keepsLastValidText ? state.values : state.baseline;
    const texts = { ...state.texts, [field]: text };
    this.state.setState({ texts, ...this.rules.resolveTexts(baseline, texts) });
    this.autosaver.scheduleSave(this);
  }

  /** Ends the current edit: accepted values become the baseline and are saved now. */
  commitEdit(): void {
    const { values, texts } = this.state.getState();
    if (Object.keys(texts).length === 0) return;
    this.state.setState({ baseline: values, texts: this.getRejectedTexts() });
    void this.autosaver.flushRows();
  }

  /** Replaces the values by other means than typing, and reads any rejected text again against them. */
  replaceValues(values: Values): void {
    const texts = this.getRejectedTexts();
    this.state.setState({ baseline: values, texts, ...this.rules.resolveTexts(values, texts) });
    this.autosaver.scheduleSave(this);
  }

  getStatus(): SaveStatus {
    const { issues, hasWriteFailed } = this.state.getState();
    const hasUnsavedValues = this.hasUnsavedValues();
    if (hasWriteFailed && hasUnsavedValues) return 'failed';
    if (Object.keys(issues).length > 0) return 'rejected';
    return hasUnsavedValues ? 'saving' : 'saved';
  }

  async saveValues(): Promise<void> {
    if (!this.hasUnsavedValues()) return;
    const { values } = this.state.getState();
    try {
      await this.writeValues(values);
      this.state.setState({ savedValues: values, hasWriteFailed: false });
    } catch (error) {
      this.state.setState({ hasWriteFailed: true });
      throw error;
    }
  }

  private getRejectedTexts(): FieldTexts<Values> {
    const { texts, issues } = this.state.getState();
    return pickBy(texts, (_text, field) => field in issues);
  }

  private hasUnsavedValues(): boolean {
    const { values, savedValues } = this.state.getState();
    return !isEqual(values, savedValues);
  }
}
