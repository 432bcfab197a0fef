export const ContactPrompt = () => null;
