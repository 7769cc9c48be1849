/** Who runs the language model that words an AI Report. The stores require the name before anything is sent. */
export const MODEL_VENDOR = "Anthropic";
