import { createModelWriter } from "./modelWriter.js";
import { serve } from "./serve.js";
import { readModel } from "./settings.js";

serve(() => createModelWriter(readModel(process.env)));
