/* The console's controls. */
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--target);
  padding: 6px 16px;
  background: none;
  border: 1px solid var(--outline);
  border-radius: 8px;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:hover,
.button:hover {
  background-color: var(--raised);
}
button:active,
.button:active {
  opacity: 0.7;
}
:is(button, .button).primary {
  background: var(--primary);
  border-color: var(--primary);
  color: white;
}
button.destroy {
  background: var(--destroy);
  border-color: var(--destroy);
  color: white;
}
.button.danger {
  color: var(--danger);
}
.sending button.primary,
[aria-busy] #preview {
  opacity: 0.6;
  cursor: progress;
}
.sending button.primary::after {
  content: '…';
}

input,
select,
textarea {
  min-width: 0;
  max-width: 100%;
  min-height: var(--target);
  padding: 10px 12px;
  background: var(--page);
  border: 1px solid var(--outline);
  border-radius: 8px;
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
[aria-invalid] {
  border: 2px solid var(--danger);
}
::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  background: var(--raised);
  border: 1px solid var(--outline);
  border-radius: 8px;
  color: inherit;
  font: inherit;
}
progress {
  width: 100%;
  height: 20px;
  accent-color: var(--accent);
}

.control,
.aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  align-content: start;
}
.control > label,
legend {
  padding: 0;
  font-weight: 600;
}
.control:has(> [required]) > label::after {
  content: ' *' / '';
  color: var(--warning);
}
.aside {
  margin-top: 8px;
  color: var(--secondary);
  font-size: 0.875rem;
}
.aside input {
  color: var(--text);
  font-size: 1rem;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 4px;
}
.fault {
  color: var(--danger);
  font-weight: 600;
}

.pair,
.grid,
.split {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18em), 1fr));
  gap: 16px;
}
.grid {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12em), 1fr));
  gap: 12px;
}
.split {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 24em), 1fr));
  align-items: start;
}
.preview {
  position: sticky;
  top: 16px;
}
.search {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.search .control {
  flex: 1 1 12em;
}
.search .control > div {
  display: none;
}

.check {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target);
}
label.check {
  cursor: pointer;
}
.check input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  margin: 0;
  accent-color: var(--accent);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chips .check {
  gap: 8px;
  padding: 0 16px 0 12px;
  border: 1px solid var(--outline);
  border-radius: 24px;
}
.chips .check:has(:checked) {
  background: var(--primary);
  border-color: var(--accent);
  color: white;
}
.scroller {
  position: relative;
  max-height: min(450px, 50vh);
  overflow-y: auto;
  padding: 4px;
}
[id$='-values'] fieldset {
  margin-top: 8px;
}

.trails {
  background: var(--page);
  border: 1px solid var(--outline);
  border-radius: 8px;
}
.trails > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
  padding: 0 8px;
  border-bottom: 1px solid var(--hairline);
}
.trails > li > .check {
  flex: 1 1 8em;
}
.trails summary {
  color: var(--secondary);
  font-size: 0.875rem;
}
.trails details[open] {
  flex-basis: 100%;
  padding-left: 34px;
}
