import lowerCase from "lodash/lowerCase";
import upperFirst from "lodash/upperFirst";
import { type CSSProperties, type ReactNode, useEffect, useState } from "react";

import { readScenario, type Scenario, SCENARIO_OPTIONS, writeScenario } from "@/dev/scenario";
import { SCREEN_SIZES } from "@/dev/screenSizes";

const SCENARIO_LABELS: Record<keyof Scenario, string> = {
  voice: "Cantonese voice",
  permission: "Microphone permission",
  recognizer: "Recogniser (simulated)",
  modelDownload: "Speech model download",
  microphone: "Microphone input",
  update: "Content update",
  dictionary: "Dictionary",
  screenReader: "Screen reader",
  startup: "Start-up",
  userDatabase: "Learner’s database",
  contentDatabase: "Lesson and dictionary queries",
  fileTransfer: "Backup files",
  questionOrder: "Question order",
  records: "Favourites and History",
};

/** The app reads these once, so changing one reloads its frame. */
const RESTARTING_OPTIONS: (keyof Scenario)[] = [
  "update",
  "dictionary",
  "startup",
  "questionOrder",
  "records",
];

type SelectFieldProps = {
  label: string;
  options: readonly string[];
  value: string;
  onChange(value: string): void;
};

function SelectField({ label, options, value, onChange }: SelectFieldProps): ReactNode {
  return (
    <label style={styles.field}>
      {label}
      <select
        value={value}
        style={styles.select}
        onChange={(event) => onChange(event.target.value)}
      >
        {options.map((option) => (
          <option key={option} value={option}>
            {upperFirst(lowerCase(option))}
          </option>
        ))}
      </select>
    </label>
  );
}

/** The control panel, beside a frame that gives the app a window of a phone's size. */
export function Workbench(): ReactNode {
  const [scenario, setScenario] = useState(readScenario);
  const [sizeName, setSizeName] = useState("phone");

  useEffect(() => {
    const reloadScenario = (): void => setScenario(readScenario());
    window.addEventListener("storage", reloadScenario);
    return () => window.removeEventListener("storage", reloadScenario);
  }, []);

  function changeScenario(name: string, value: string): void {
    writeScenario({ ...scenario, [name]: value });
    setScenario(readScenario());
  }

  return (
    <div style={styles.page}>
      <iframe
        key={RESTARTING_OPTIONS.map((name) => scenario[name]).join()}
        title="Hoi Hau"
        src="?app"
        allow="microphone; clipboard-read"
        style={{ ...styles.frame, ...SCREEN_SIZES[sizeName] }}
      />
      <aside style={styles.panel}>
        <strong style={styles.fullRow}>Simulated phone</strong>
        <span style={styles.fullRow}>
          Lessons are silent unless this browser has a Cantonese voice. The recogniser follows a
          script and does not hear you. Tone Coach uses your real microphone, with the browser’s own
          permission, unless you choose a synthesised input.
        </span>
        <SelectField
          label="Screen"
          options={Object.keys(SCREEN_SIZES)}
          value={sizeName}
          onChange={setSizeName}
        />
        {(Object.keys(SCENARIO_OPTIONS) as (keyof Scenario)[]).map((name) => (
          <SelectField
            key={name}
            label={`${SCENARIO_LABELS[name]}${RESTARTING_OPTIONS.includes(name) ? " (restarts)" : ""}`}
            options={SCENARIO_OPTIONS[name]}
            value={scenario[name]}
            onChange={(value) => changeScenario(name, value)}
          />
        ))}
      </aside>
    </div>
  );
}

const styles = {
  page: {
    display: "flex",
    flex: 1,
    alignItems: "safe center",
    justifyContent: "safe center",
    gap: 32,
    padding: 16,
    overflow: "auto",
    background: "#C9C9CF",
    color: "#16161A",
    font: "14px system-ui",
  },
  frame: {
    flexShrink: 0,
    maxHeight: "calc(100vh - 32px)",
    border: 0,
    borderRadius: 24,
    boxShadow: "0 8px 32px #00000033",
  },
  panel: {
    display: "grid",
    flexShrink: 0,
    gridTemplateColumns: "repeat(2, 180px)",
    alignItems: "end",
    gap: 12,
    padding: 20,
    borderRadius: 12,
    background: "#FFFFFF",
  },
  fullRow: { gridColumn: "1 / -1" },
  field: { display: "grid", gap: 4 },
  select: { padding: 6, font: "inherit" },
} satisfies Record<string, CSSProperties>;
