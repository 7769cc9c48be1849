import { serve } from "./serve.js";
import { templateWriter } from "./templateWriter.js";

serve(() => templateWriter);
