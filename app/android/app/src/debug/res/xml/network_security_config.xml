<!-- Debug builds only: Metro serves the code over HTTP from the developer's computer. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="true"/>
</network-security-config>
