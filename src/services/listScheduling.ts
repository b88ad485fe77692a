/** The phone's lists need no configuration. */
export function configureListScheduling(): void {}
