/** Temperatures are °F. */
export interface Condition {
  dryBulb: number;
  /** 0 to 100. */
  rh: number;
  wetBulb: number;
  /** Null when the air holds no vapor. */
  dewPoint: number | null;
  /** lb/lb. */
  humidityRatio: number;
  gpp: number;
  /** psia. */
  vaporPressure: number;
  /** Btu/lb. */
  enthalpy: number;
  /** ft³/lb. */
  specificVolume: number;
  /** psia. */
  vpd: number;
}

export interface ComputeError {
  input: 'dryBulb' | 'value' | 'altitude';
  reason: 'notANumber' | 'tooLow' | 'tooHigh';
  /** The valid range of that input given the others, in the units that `compute` takes. */
  min: number;
  max: number;
}

export type ComputeResult = { ok: true; condition: Condition } | { ok: false; error: ComputeError };
