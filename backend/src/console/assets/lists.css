/* The console's lists, counts and maps. */
.records,
.log {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.records > li,
.log > li {
  background: var(--card);
  border: 1px solid var(--hairline);
  border-radius: 12px;
}
.records > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  border-left: 4px solid var(--primary);
}
.records > li.withheld {
  border-left-color: var(--warning);
}
.records > li:hover {
  background: var(--raised);
}
.records a {
  display: flex;
  flex: 1 1 14em;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
}
.records form {
  margin: 8px 14px;
}
.records img {
  flex: none;
  width: 72px;
  height: 54px;
  object-fit: cover;
  border-radius: 8px;
}
.records .hint,
.log .hint {
  display: block;
}
.log > li {
  padding: 10px 14px;
}
.log ul {
  margin-top: 4px;
  font-size: 0.875rem;
}
del {
  color: var(--secondary);
}
ins {
  color: var(--accent);
  text-decoration: none;
}

.counts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.counts li {
  flex: 1 0 auto;
  padding: 6px 8px;
  background: var(--raised);
  border-left: 4px solid var(--outline);
  border-radius: 8px;
  font-size: 0.8rem;
}
.counts strong {
  display: block;
  color: var(--heading);
  font-size: 1.3rem;
}
.counts .added {
  border-color: #2f7d32;
}
.counts .changed {
  border-color: #c77700;
}
.counts .unchanged {
  border-color: #3f6f94;
}
.counts .removed {
  border-color: var(--destroy);
}

.map-frame {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  align-content: start;
}
.map {
  z-index: 0;
  height: min(420px, 60vh);
  background: var(--raised);
  border-radius: 12px;
  overflow-wrap: normal;
}
.map.leaflet-container {
  font: inherit;
  font-size: 0.75rem;
}
.map.leaflet-container .leaflet-bar a {
  width: var(--target);
  height: var(--target);
  line-height: var(--target);
}
