import { LegendItem, PartLegend } from "../charts/Legend.js";
import { Icon } from "../Icon.js";

export const PIN_KINDS = {
  stop: { label: "Stops", noun: "stop", icon: "circle", tone: "text" },
  harsh: { label: "Harsh moves", noun: "harsh move", icon: "rhombus", tone: "dangerFill" },
};

export const RouteLegend = ({ route, hasStretches }) => (
  <PartLegend parts={route.part.slice(0, -1)}>
    {Object.entries(PIN_KINDS)
      .filter(([kind]) => route.pins.some((pin) => pin.kind === kind))
      .map(([kind, { label, icon, tone }]) => (
        <LegendItem key={kind} label={label}>
          <Icon name={icon} tone={tone} size={14} />
        </LegendItem>
      ))}
    {hasStretches ? (
      <LegendItem label="Costliest stretches: tap one">
        <Icon name="square-rounded" tone="warning" size={14} />
      </LegendItem>
    ) : null}
  </PartLegend>
);
