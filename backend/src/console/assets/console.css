/* The console's frame, in the app's colours. */
:root {
  color-scheme: dark;
  --page: #1a1e16;
  --card: #2a2f22;
  --raised: #343a2c;
  --text: #e8dfd0;
  --heading: #c4a882;
  --secondary: #b9ae9f;
  --hairline: #3d3428;
  --outline: #9c8a6e;
  --primary: #4a6741;
  --accent: #a3ba8e;
  --warning: #e3a85a;
  --destroy: #a44a3f;
  --danger: #f09a90;
  --link: #8fc1e3;
  --target: 48px;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
p,
ul {
  margin: 0;
}
ul {
  padding: 0;
  list-style: none;
}
h1 {
  color: var(--heading);
  font-size: 1.6rem;
  line-height: 1.2;
}
h2,
.eyebrow {
  color: var(--secondary);
  font-size: 0.8rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
h2:not(:first-child) {
  margin-top: 8px;
}
a {
  color: var(--link);
}
:focus-visible {
  outline: 3px solid var(--warning);
  outline-offset: 2px;
}
.hint {
  color: var(--secondary);
  font-size: 0.875rem;
}
.unseen,
.skip:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 16px;
  background: var(--card);
  border-bottom: 1px solid var(--hairline);
}
.brand {
  display: grid;
  min-height: var(--target);
  flex: 1 1 9em;
  color: var(--heading);
  font-weight: 700;
  text-decoration: none;
}
header nav li a {
  display: flex;
  align-items: center;
  min-height: var(--target);
  padding: 0 12px;
  border-radius: 8px;
  color: var(--text);
  text-decoration: none;
}
header nav li a:hover,
header nav [aria-current] {
  background: var(--raised);
}
header nav li [aria-current] {
  color: var(--warning);
  font-weight: 600;
}
header nav .hint {
  margin: 12px 0 8px;
}
header nav:has([open]) {
  flex-basis: 100%;
}
.on-phone summary {
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 8px;
}
.on-phone ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8em, 1fr));
}
.on-desk {
  display: none;
}
summary {
  min-height: var(--target);
  line-height: var(--target);
  cursor: pointer;
}

main,
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
main {
  max-width: 1120px;
  padding: 20px 16px 48px;
}
main.narrow {
  max-width: 440px;
  margin: 8vh auto 0;
}
.card {
  padding: 14px;
  background: var(--card);
  border: 1px solid var(--hairline);
  border-radius: 12px;
}
.row,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.heading {
  justify-content: space-between;
}
.row:not(:has(*)) {
  display: none;
}
.tasks {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, clamp(8em, 45%, 12em)), 1fr));
  gap: 8px;
  text-align: center;
}
.notice,
.alert {
  padding: 12px 14px;
  background: var(--raised);
  border-left: 4px solid var(--accent);
  border-radius: 8px;
}
.alert {
  border-color: var(--danger);
}
.tag {
  padding: 2px 10px;
  border: 1px solid var(--warning);
  border-radius: 99px;
  color: var(--warning);
  font-size: 0.8rem;
}
.picture {
  align-self: start;
  max-width: min(100%, 480px);
  max-height: 320px;
  border-radius: 12px;
}

@media (min-width: 56em) {
  .frame {
    display: grid;
    grid-template-columns: 14em minmax(0, 1fr);
    min-height: 100vh;
  }
  header {
    display: block;
    border-right: 1px solid var(--hairline);
    border-bottom: 0;
  }
  main {
    padding: 24px 32px 48px;
  }
  .brand {
    padding: 8px 12px 16px;
  }
  .on-phone {
    display: none;
  }
  .on-desk {
    display: block;
  }
}
