/* The header, page frame, messages and account forms. */
.staff-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 32px;
  padding: 0 var(--page-gutter);
  border-bottom: 1px solid var(--hairline-color);
}
.staff-header .brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 64px;
  color: var(--primary-text);
  font-size: 20px;
  font-weight: 700;
  text-decoration: none;
}
.brand img {
  width: 32px;
}
.staff-header nav {
  display: flex;
  gap: 24px;
  overflow-x: auto;
}
.staff-header nav a {
  padding: 21px 0 19px;
  border-bottom: 2px solid transparent;
  color: var(--body-quiet-color);
  font: 600 15px/22px var(--font-family-primary);
  text-decoration: none;
  white-space: nowrap;
}
.staff-header nav a[aria-current] {
  border-color: var(--primary);
  color: var(--body-fg);
}
.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  margin-left: auto;
  color: var(--body-quiet-color);
  font-size: 13px;
}
.account :is(a, button):not(:disabled) {
  padding: 12px 0;
  border: 0;
  background: none;
  color: var(--body-fg);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

#content {
  padding: 32px var(--page-gutter);
  word-break: keep-all;
}
#content h1 {
  margin: 0 0 4px;
  color: var(--body-fg);
  font-size: 24px;
  font-weight: 700;
}
#content .description {
  margin: 0 0 20px;
  padding: 0;
  color: var(--body-quiet-color);
  font-size: 15px;
}
ul.messagelist {
  margin: 20px var(--page-gutter) 0;
}
ul.messagelist li:is(.success, .warning) {
  margin: 0;
  padding: 14px 16px;
  border-radius: 12px;
  background-image: none;
  font-size: 14px;
  font-weight: 600;
}

.login #container {
  border-radius: 24px;
}
.login .staff-header {
  justify-content: center;
  padding: 20px 0 0;
  border: 0;
}
.login #content {
  padding: 12px 28px 20px;
}
#container #content input:is([type='text'], [type='password']) {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 14px;
  border-radius: 14px;
  background: var(--darkened-bg);
  font-size: 16px;
}
#content input[type='submit'] {
  min-height: 48px;
  padding: 0 20px;
  border-radius: 14px;
  font-size: 16px;
  font-weight: 600;
  text-transform: none;
}
.login input[type='submit'] {
  width: 100%;
}
#content .submit-row {
  padding-inline: 0;
  border: 0;
  background: none;
}
#content .errornote {
  margin-top: 12px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-container);
  font-weight: 600;
}

#content .aligned {
  max-width: 420px;
}
#content .aligned .form-row {
  padding: 8px 0;
  overflow: visible;
  border: 0;
}
#content .aligned .form-row > div {
  width: auto;
}
#content .aligned .flex-container {
  flex-direction: column;
  gap: 6px;
}
#content .aligned label,
#content .aligned input {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  max-width: none;
  padding-block: 0;
}
#content .aligned .help,
#content .aligned .help :is(ul, li),
#content .aligned .errorlist {
  margin-left: 0;
  padding-left: 0;
  font-size: 13px;
}

@media (max-width: 1023px) {
  .staff-header {
    column-gap: 12px;
  }
  .staff-header nav {
    flex-basis: 100%;
    order: 1;
  }
  .staff-header nav a {
    padding: 11px 0 9px;
  }
}
@media (max-width: 767px) {
  .staff-header .brand {
    font-size: 17px;
  }
  .staff-header nav {
    justify-content: space-between;
    gap: 8px;
  }
  .staff-header nav a {
    font-size: 13px;
  }
  .account {
    column-gap: 12px;
  }
  .account span {
    display: none;
  }
  #content {
    padding-block: 20px;
  }
  .login #container {
    min-width: 0;
  }
}
@media (max-width: 359px) {
  :root {
    --page-gutter: 12px;
  }
  .staff-header .brand img {
    display: none;
  }
}
