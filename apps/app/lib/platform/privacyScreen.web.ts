/** A browser offers no such switch. The archive still locks when hidden. */
export async function hideInAppSwitcher(_hidden: boolean): Promise<void> {}
