// A page cannot ask for the device's lock, so the archive takes a passcode.
export const hasDeviceAuth = async (): Promise<boolean> => false;

export const authenticate = async (_prompt: string): Promise<boolean> => false;
