/* Layout of the gallery's index. */

.gallery {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

.gallery .phone-frame {
  position: sticky;
  top: 20px;
}

.state-list {
  display: grid;
  flex: 0 1 760px;
  gap: 16px;
}

.state-list .variants {
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  column-gap: 40px;
}

.state-list nav {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
}

.state-list a {
  padding: 6px 10px;
  border-radius: 8px;
  color: var(--text);
  font-weight: 500;
}

.state-list a[aria-current='true'] {
  background: var(--accent-fill);
  color: var(--accent);
}
