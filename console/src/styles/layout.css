/* The page: its column, header, sign-in and pinned outcome. */
.column {
  max-width: 1000px;
  margin-inline: auto;
  padding: 16px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.tags,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions {
  justify-content: flex-end;
}

main.column {
  min-height: calc(100dvh - 200px);
}

.masthead {
  border-radius: 0 0 26px 26px;
  color: var(--white);
  background: linear-gradient(var(--headerTop), var(--headerBottom));
}
.masthead .column {
  display: flex;
  align-items: center;
  gap: 12px;
}
.masthead h1 {
  flex: 1;
  line-height: 1.1;
}
nav {
  display: flex;
  width: 300px;
  border-radius: 99px;
  background: var(--glass);
}
nav a {
  flex: 1;
  border-radius: inherit;
  color: inherit;
  font-weight: 800;
  line-height: 44px;
  text-align: center;
  text-decoration: none;
}
nav a:focus-visible {
  outline-color: var(--white);
}
nav a[aria-current='page'] {
  color: var(--crimson);
  background: var(--white);
}

.empty {
  padding: 96px 24px;
  text-align: center;
}

.outcome {
  position: sticky;
  bottom: 0;
  pointer-events: none;
}
.outcome .entry {
  flex: 1;
}
.outcome .actions > .button {
  background: var(--card);
}
.outcome .notice {
  gap: 0;
  padding: 8px 4px 8px 16px;
  border: 1px solid;
  box-shadow: 0 8px 24px var(--glass);
  pointer-events: auto;
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: linear-gradient(var(--headerTop), var(--headerBottom));
}
.sign-in form {
  width: min(420px, 100%);
  padding: 24px;
}

@media (width < 700px) {
  .masthead .column {
    flex-wrap: wrap;
  }
  nav {
    order: 1;
    width: 100%;
  }
}
