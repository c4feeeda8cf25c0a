/** Steps in the app that several tests share. */

const { expect } = require('@playwright/test');

async function signIn(page, { email, password }) {
  await page.goto('');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

module.exports = { openTab, signIn };
