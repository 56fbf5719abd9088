/* Layout of the preview's desktop page. */

.preview {
  box-sizing: border-box;
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: clamp(16px, 3vw, 48px);
  padding: max(16px, calc(50vh - 431px)) 16px 16px;
}

.preview aside {
  flex: 0 1 696px;
  min-width: 0;
}

.preview header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin: 8px 4px 16px;
}

.preview nav {
  display: flex;
  gap: 20px;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 16px;
}

.cards section {
  align-content: start;
}

.cards ol {
  display: grid;
  gap: 14px;
  margin: 0;
  padding-left: 20px;
  overflow-wrap: anywhere;
}

.cards summary {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

.cards details p {
  margin-top: 10px;
}

.copy {
  display: flex;
  justify-content: space-between;
  width: 100%;
  margin-top: 6px;
  padding: 12px;
}

.copy strong {
  color: var(--text);
  font-size: 16px;
}

.location-map.leaflet-container {
  height: 170px;
  border-radius: 12px;
  background: var(--fill);
  cursor: crosshair;
}

.location-dot {
  fill: #0761e0;
  fill-opacity: 1;
  stroke: #fff;
}

.notification {
  display: grid;
  padding: 10px 12px;
  background: var(--fill);
  color: var(--text);
  font-weight: 400;
  text-align: left;
}
