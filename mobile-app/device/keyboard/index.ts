/** On a phone, each page and sheet has a KeyboardAvoidingView. */
export function keepClearOfKeyboard(): void {}
