/* The filter chips, tables and their cells. */
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}
#content .chips a {
  padding: 10px 16px;
  border-radius: 999px;
  background: var(--darkened-bg);
  color: var(--body-quiet-color);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}
#content .chips a[aria-current] {
  background: var(--body-fg);
  color: var(--body-bg);
}

.results,
.empty-state {
  border: 1px solid var(--hairline-color);
  border-radius: 16px;
}
#result_list {
  width: 100%;
}
#result_list thead .text span {
  padding: 4px 6px;
  font-size: 13px;
  text-transform: none;
}
#result_list thead th {
  border-top: 0;
  background: var(--darkened-bg);
}
#result_list tbody tr {
  background: none;
}
#result_list tbody td {
  padding: 16px;
  font-size: 14px;
  line-height: 1.5;
}
#result_list tbody tr:last-child td {
  border-bottom: 0;
}
#result_list p {
  margin: 0;
  padding: 0;
}
#result_list small {
  color: var(--body-quiet-color);
  font-size: 13px;
}
.user-text {
  max-width: 640px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 72px 20px;
  font-size: 17px;
  font-weight: 600;
}
.empty-state img {
  width: 96px;
}

.badge {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--darkened-bg);
  color: var(--body-quiet-color);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.badge-primary {
  background: var(--primary-container);
  color: var(--primary-text);
}
.badge-success {
  background: var(--success-container);
  color: var(--success-text);
}
.badge-warning {
  background: var(--warning-container);
  color: var(--warning-text);
}

.post {
  display: flex;
  gap: 16px;
  overflow-wrap: anywhere;
}
.post strong {
  font-size: 16px;
}
.photo {
  display: grid;
  flex: none;
  place-items: center;
  width: 96px;
  height: 96px;
  border-radius: 12px;
  background: var(--darkened-bg);
  color: var(--body-quiet-color);
  font-size: 12px;
  object-fit: cover;
}
.reason {
  white-space: nowrap;
}
.decisions {
  display: grid;
  gap: 8px;
}
.decision {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--darkened-bg);
  color: var(--body-fg);
  font: 600 14px var(--font-family-primary);
  white-space: nowrap;
  cursor: pointer;
}
.decision-hide {
  background: var(--primary);
  color: var(--primary-fg);
}
.decision:hover {
  opacity: 0.8;
}

@media (max-width: 767px) {
  #result_list thead {
    display: none;
  }
  #result_list tbody tr {
    display: grid;
    gap: 12px;
    padding: 16px;
  }
  #result_list tbody tr + tr {
    border-top: 1px solid var(--hairline-color);
  }
  #result_list tbody td {
    padding: 0;
    border: 0;
    white-space: normal;
  }
  /* Without the table's header, these two dates look alike. */
  .field-requested_at::before {
    content: 'Requested: ';
    color: var(--body-quiet-color);
  }
  .field-completed_at::before {
    content: 'Completed: ';
    color: var(--body-quiet-color);
  }
  #content .chips a {
    padding: 12px 14px;
  }
  .photo {
    width: 72px;
    height: 72px;
  }
}
