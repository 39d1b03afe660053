/* A report in the queue, and an entry of the log. */
.report {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 14px 20px;
}
.report > .actions {
  grid-column: 1 / -1;
  padding-top: 14px;
  border-top: 1px solid var(--hairline);
}
.target,
.complaint,
.excerpt,
.earlier {
  display: grid;
  align-content: start;
  gap: 8px;
}
.complaint,
.earlier {
  padding: 12px;
  border-radius: 16px;
  background: var(--page);
}
.earlier {
  background: var(--warningSoft);
}
.earlier .caption {
  color: var(--warning);
}
.earlier h2 {
  font-size: 16px;
}
.message {
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--card);
}
.message.reported {
  background: var(--warningSoft);
}
.message strong {
  color: var(--warning);
}
.content img {
  float: right;
  width: 88px;
  height: 88px;
  margin: 0 0 4px 12px;
  border-radius: 14px;
  object-fit: cover;
  font-size: 12px;
}
.content .written {
  margin-top: 8px;
}
.written {
  font-weight: 500;
  white-space: pre-wrap;
}
summary {
  color: var(--brand);
  font-weight: 800;
  line-height: 44px;
  cursor: pointer;
}

.log {
  padding-block: 4px;
  list-style: none;
}
.log li {
  padding-block: 12px;
}
.log li + li {
  border-top: 1px solid var(--hairline);
}
.entry {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px 16px;
}
.entry > :first-child {
  flex: 1 1 180px;
}

@media (width < 700px) {
  .report > .actions > .button {
    flex: 1;
    padding-inline: 10px;
  }
}
