/** The body of the fake server's `/faults`. */
export interface ServerFaults {
  isSlow: boolean;
  isUnreachable: boolean;
  isRefusing: boolean;
}

export const NO_FAULTS: ServerFaults = {
  isSlow: false,
  isUnreachable: false,
  isRefusing: false,
};
