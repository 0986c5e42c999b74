<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Android skips the whole cloud backup above 25 MB, which checkpoints and photos can exceed.
       Start-up rebuilds every script from its recovery copy. -->
  <cloud-backup>
    <include domain="file" path="recovery" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
