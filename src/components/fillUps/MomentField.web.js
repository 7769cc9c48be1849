import { format } from "date-fns/format";
import { RADIUS, SPACE, TYPE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { Field } from "../Field.js";

const asInput = (ms) => format(ms, "yyyy-MM-dd'T'HH:mm");

/** The browser keeps a half-typed date itself, and meanwhile gives none. */
export const MomentField = ({ label, error, value, latestMs, onChange }) => {
  const palette = usePalette();
  return (
    <Field label={label} error={error}>
      <input
        type="datetime-local"
        aria-label={label}
        defaultValue={Number.isNaN(value) ? "" : asInput(value)}
        max={asInput(latestMs)}
        onChange={({ target }) => onChange(new Date(target.value).getTime())}
        style={{
          boxSizing: "border-box",
          width: "100%",
          minHeight: 48,
          paddingInline: SPACE.medium,
          border: `1px solid ${error ? palette.danger : palette.line}`,
          borderRadius: RADIUS.control,
          font: `${TYPE.body.fontSize}px system-ui, sans-serif`,
          color: palette.text,
          backgroundColor: palette.control,
          colorScheme: palette.isDark ? "dark" : "light",
        }}
      />
    </Field>
  );
};
