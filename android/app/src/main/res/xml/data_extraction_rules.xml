<?xml version="1.0" encoding="utf-8"?>
<!-- The store's key never leaves this phone, so a copy of the store could not be opened. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root"/>
    <exclude domain="file"/>
    <exclude domain="database"/>
    <exclude domain="sharedpref"/>
  </cloud-backup>
  <device-transfer>
    <exclude domain="root"/>
    <exclude domain="file"/>
    <exclude domain="database"/>
    <exclude domain="sharedpref"/>
  </device-transfer>
</data-extraction-rules>
